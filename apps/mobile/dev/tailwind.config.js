const appConfig = require("../tailwind.config");

module.exports = { ...appConfig, content: [...appConfig.content, `${__dirname}/**/*.tsx`] };
