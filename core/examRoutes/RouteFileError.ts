/** Its message tells the operator what to change in the file. */
export class RouteFileError extends Error {
  override readonly name = 'RouteFileError';
}
