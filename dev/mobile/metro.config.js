module.exports = require('@planner/mobile/create-metro-config')(__dirname);
