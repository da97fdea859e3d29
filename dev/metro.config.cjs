/* global __dirname */
module.exports = require('@linnet/mobile/createMetroConfig')(__dirname);
