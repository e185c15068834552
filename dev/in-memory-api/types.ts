import type { components, paths } from '@/api/schema';

export type Schemas = components['schemas'];

type Method = 'get' | 'put' | 'post' | 'patch' | 'delete';

/** Every operation of the OpenAPI file, such as `GET /scans/{id}`. */
export type Route = {
  [Path in keyof paths]: {
    [Name in Method]: paths[Path][Name] extends object ? `${Uppercase<Name>} ${Path}` : never;
  }[Method];
}[keyof paths];

type Operation<Name extends Route> = Name extends `${infer Verb} ${infer Path extends keyof paths}`
  ? paths[Path][Lowercase<Verb> & Method]
  : never;

interface JsonContent<Body> {
  content: { 'application/json': Body };
}

export type RequestBody<Name extends Route> =
  Operation<Name> extends { requestBody: JsonContent<infer Body> } ? Body : unknown;

export type ResponseBody<Name extends Route> =
  Operation<Name> extends { responses: { 200: infer Success } }
    ? Success extends JsonContent<infer Body>
      ? Body
      : Blob
    : void;
