/** `putlog://<route>` and `putlog://<route>/<id>`. A link carries no other parameter. */
import { ROUTE_TABLE } from './routeTable';
import type { RouteName } from './types';

const LINK_PATTERN = /^putlog:\/\/([A-Za-z]+)(?:\/([\w-]{1,64}))?\/?$/;

export interface Link {
  name: RouteName;
  params: { id?: string };
}

export function parseLink(url: string): Link | null {
  const [, linkName, id] = LINK_PATTERN.exec(url) ?? [];
  // The route is the URL's host, which some apps convert to lower case.
  const name = (Object.keys(ROUTE_TABLE) as RouteName[]).find(
    (routeName) => routeName.toLowerCase() === linkName?.toLowerCase(),
  );
  return name ? { name, params: id ? { id } : {} } : null;
}
