const { name, slug, version, platforms, orientation } = require('../../app.config');

// The development build registers a URL scheme derived from `slug`, so it must be the app's.
module.exports = { name, slug, version, platforms, orientation };
