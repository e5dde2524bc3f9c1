import { open } from '../accessRules.js';

const DOCS_FILES = ['', '/json', '/yaml', '/static/index.html', '/static/swagger-initializer.js'];

export default () => ({
  'GET /health': open(),
  'GET /openapi.json': open(),
  'OPTIONS *': { ...open(), success: 204 },
  ...Object.fromEntries(DOCS_FILES.map((file) => [`GET /docs${file}`, open()])),
  'GET /docs/static/*': open(() => ({ params: ['swagger-ui.css'] })),
});
