// Metro uses this preset by default; Jest has to be told.
module.exports = { presets: ['babel-preset-expo'] };
