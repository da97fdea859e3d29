module.exports = require('@linnet/mobile/babel.config');
