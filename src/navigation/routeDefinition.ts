import type { ComponentType } from 'react';

import type { Area } from '@/constants/areas';
import type { FormName, InitialValues } from '@/domain/forms';
import type { Permission } from '@/types/api';

export interface DetailParams {
  id: string;
}

export interface FormParams<Name extends FormName> {
  /** The record that the form edits or acts on. */
  id?: string;
  initialValues?: InitialValues<Name>;
  /** The fields of `initialValues` that came from voice. */
  heardFields?: string[];
  draftId?: string;
}

export interface RouteDefinition<Params> {
  title: string;
  area: Area;
  /** Null admits every member of the project. */
  permission: Permission | null;
  component: ComponentType<{ params: Params }>;
  /** Lists the route under "All areas and forms". It must then open with no parameters. */
  isInMenu?: boolean;
  /** The route's count card on Home. */
  Tile?: ComponentType;
}

export type RoutesFor<Params> = {
  [Name in keyof Params]: RouteDefinition<NonNullable<Params[Name]>>;
};
