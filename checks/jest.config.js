const path = require('node:path');

const { projects } = require('../jest.config');

const nodeProject = projects.find(({ displayName }) => displayName === 'node');

module.exports = {
  ...nodeProject,
  displayName: 'real data',
  rootDir: path.join(__dirname, '..'),
  testMatch: ['<rootDir>/checks/**/*.check.js'],
  testTimeout: 300000,
};
