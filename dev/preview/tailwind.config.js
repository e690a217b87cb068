const appConfig = require('@lucarne/mobile/tailwind.config');

module.exports = { ...appConfig, content: [...appConfig.content, './adapters/**/*.tsx'] };
