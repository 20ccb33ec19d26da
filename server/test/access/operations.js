import {readFileSync} from 'node:fs';
import path from 'node:path';
import {parse} from 'yaml';
import {OPENAPI_PATH} from '../../src/middleware/createContractValidator.js';

function readYaml(relativePath) {
  return parse(readFileSync(path.resolve(path.dirname(OPENAPI_PATH), relativePath), 'utf8'));
}

/** Returns every operation of openapi.yaml, whose paths refer to one file per resource. */
export function listOperations() {
  return Object.entries(readYaml(OPENAPI_PATH).paths).flatMap(([pathTemplate, {$ref}]) => {
    const {parameters: _parameters, ...pathItem} = readYaml($ref.split('#')[0]).paths[pathTemplate];
    return Object.entries(pathItem).map(([method, operation]) => ({
      method,
      pathTemplate,
      route: `${method} ${pathTemplate}`,
      operationId: operation.operationId,
      access: operation['x-access'],
      security: operation.security,
    }));
  });
}

/** Returns the routes that the server's routers handle, in the notation of `listOperations`. */
export function listExpressRoutes() {
  const modules = import.meta.glob(['../../src/routes/*.js', '!**/index.js'], {eager: true});
  const routes = Object.values(modules)
    .flatMap(module => Object.values(module))
    .flatMap(router => router.stack)
    .map(layer => layer.route)
    .filter(Boolean);
  return routes.flatMap(route =>
    Object.keys(route.methods).map(method => `${method} ${route.path.replace(/:(\w+)/g, '{$1}')}`),
  );
}
