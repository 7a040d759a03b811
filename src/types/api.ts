/** Names for the generated API types. Nothing here restates a field. */
import type { components, paths } from './api.generated';

export type Schemas = components['schemas'];
export type User = Schemas['User'];
export type Project = Schemas['ProjectRead'];
export type Permission = Schemas['Permission'];

type JsonBody<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : never;
type NameOfPath<Path> = Path extends `/${infer Name}/{id}` ? Name : never;

/** The path name of a synchronised entity, such as `hazard-assessments`. */
export type EntityName = NameOfPath<keyof paths>;

type RecordsByEntity = {
  [Name in EntityName]: JsonBody<paths[`/${Name}/{id}`]['get']['responses'][200]>;
};
type PutBodiesByEntity = {
  [Name in EntityName]: paths[`/${Name}/{id}`] extends { put: { requestBody: infer Body } }
    ? JsonBody<Body>
    : never;
};

export type WritableEntityName = {
  [Name in EntityName]: [PutBodiesByEntity[Name]] extends [never] ? never : Name;
}[EntityName];

/** The fields that every stored record has. */
export type RecordEnvelope = Pick<
  Schemas['PersonRead'],
  'id' | 'projectId' | 'revision' | 'createdBy' | 'createdAt'
>;

export type RecordOf<Name extends EntityName> = RecordsByEntity[Name] & RecordEnvelope;

/** What a form supplies for a PUT. The outbox adds the omitted fields. */
export type PayloadOf<Name extends WritableEntityName> = Omit<
  PutBodiesByEntity[Name],
  'projectId' | 'baseRevision' | 'deviceTime' | 'sentAt'
>;

export type RecordMap<Name extends EntityName> = ReadonlyMap<string, RecordOf<Name>>;

/** Returns an entity's records in the active project, with unsent writes laid over them. */
export type RecordReader = <Name extends EntityName>(entity: Name) => RecordMap<Name>;
