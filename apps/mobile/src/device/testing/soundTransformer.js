// Metro turns a sound into a number. Its name lets a test tell which one was played.
const path = require('node:path');

exports.process = (_source, file) => ({ code: `module.exports = '${path.parse(file).name}';` });
