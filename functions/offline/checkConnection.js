/** Lets the app tell a working connection from one that carries no data. */
export function handleRequest(request, response) {
  response.set('Cache-Control', 'no-store').status(204).end();
}
