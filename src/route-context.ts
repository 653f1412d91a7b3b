// require.context exists only under Metro, so this call has a module of its own.
export const routeContext = require.context('../app');
