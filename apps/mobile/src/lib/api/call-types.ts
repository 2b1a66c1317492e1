import type { EndpointKey, EndpointsByKey } from '@onhand/core/contract/all-endpoints';
import type { Endpoint, EndpointInput, EndpointResponse } from '@onhand/core/contract/endpoint';

/** The endpoints whose response is a file. */
export type DownloadKey = {
  [Key in EndpointKey]: EndpointsByKey[Key] extends { download: object } ? Key : never;
}[EndpointKey];

export type JsonKey = Exclude<EndpointKey, DownloadKey>;

type DeclaredInput<Target extends Endpoint> = {
  [
    Part in keyof Target & ('params' | 'query' | 'body') as undefined extends Target[Part]
      ? never
      : Part
  ]: EndpointInput<Target, Part>;
} & (Target extends { upload: object } ? { file: Blob } : unknown);

/** Requires exactly the parts that the endpoint declares. */
export type ApiInput<Key extends EndpointKey> = DeclaredInput<EndpointsByKey[Key]>;

export type ApiResponse<Key extends JsonKey> = EndpointResponse<EndpointsByKey[Key]>;
