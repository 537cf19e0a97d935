// Jest has no styles; the browser tests cover layout and colour.
module.exports = {};
