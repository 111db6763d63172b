/** Treats an empty JSON body as no body, since many clients set Content-Type on every request. */
export function allowEmptyJsonBody(app) {
  const {onProtoPoisoning, onConstructorPoisoning} = app.initialConfig;
  const parseJson = app.getDefaultJsonParser(onProtoPoisoning, onConstructorPoisoning);
  app.addContentTypeParser('application/json', {parseAs: 'string'}, (request, text, done) =>
    text === '' ? done(null, undefined) : parseJson(request, text, done),
  );
}
