const { createMetroConfig } = require('@lucarne/mobile/createMetroConfig');

module.exports = createMetroConfig(__dirname);
