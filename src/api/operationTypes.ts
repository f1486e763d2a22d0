import type { paths } from './schema';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths that declare `M`. */
export type PathWith<M extends Method> = {
  [Path in keyof paths]: paths[Path] extends Record<M, object> ? Path : never;
}[keyof paths];

type JsonContent<Body> = { content: { 'application/json': Body } };

type ParameterOptions<Operation> = Operation extends { parameters: infer Parameters }
  ? Pick<Parameters, keyof Parameters & ('path' | 'query')>
  : never;

type BodyOption<Operation> = Operation extends { requestBody: JsonContent<infer Body> }
  ? { body: Body }
  : { body?: never };

type RequestOptions<Operation> = ParameterOptions<Operation> &
  BodyOption<Operation> & { signal?: AbortSignal };

/** The options argument, which is optional when the operation requires nothing. */
export type RequestArguments<Operation> =
  object extends RequestOptions<Operation>
    ? [options?: RequestOptions<Operation>]
    : [options: RequestOptions<Operation>];

type JsonBody<Response> = Response extends JsonContent<infer Body> ? Body : void;

export type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? JsonBody<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;
