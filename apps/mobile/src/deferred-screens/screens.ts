// Phones have a single bundle, so nothing is deferred.
export * from './screens-chunk';
