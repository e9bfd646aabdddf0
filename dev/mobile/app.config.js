// The asset paths in app.json start at the repository root, so they resolve from both projects.
module.exports = require('@planner/mobile/app.json');
