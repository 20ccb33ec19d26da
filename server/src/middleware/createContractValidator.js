import {fileURLToPath} from 'node:url';
import {middleware as createOpenApiMiddleware} from 'express-openapi-validator';

export const OPENAPI_PATH = fileURLToPath(new URL('../../openapi.yaml', import.meta.url));

export function createContractValidator({validateResponses}) {
  return createOpenApiMiddleware({
    apiSpec: OPENAPI_PATH,
    $refParser: {mode: 'dereference'},
    // Every route takes formatVersion, which requireFormatVersion checks.
    validateRequests: {allowUnknownQueryParameters: true},
    validateResponses,
    // authenticateRequest and the upload route's own multer instance do these two jobs.
    validateSecurity: false,
    fileUploader: false,
  });
}
