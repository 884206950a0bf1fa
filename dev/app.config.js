module.exports = {
  name: 'Fenceline preview',
  slug: 'fenceline-preview',
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
};
