module.exports = require('@lucarne/mobile/babel.config');
