module.exports = { singleQuote: true, printWidth: 100, objectWrap: 'collapse' };
