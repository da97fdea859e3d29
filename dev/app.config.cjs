// Lets this file load TypeScript.
require('tsx/cjs');

module.exports = require('@linnet/mobile/app.config').default;
