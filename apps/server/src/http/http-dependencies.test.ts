import { readConfig } from '../config/read-config.ts';
import { createHttpDependencies, httpConfigSchema } from './http-dependencies.ts';

test('a directory without index.html is refused with the build command', () => {
  const config = readConfig(httpConfigSchema, {
    PUBLIC_URL: 'https://planner.example',
    WEB_DIRECTORY: import.meta.dirname,
  });

  expect(() => createHttpDependencies(config)).toThrow('Run "npm run build:web" first.');
});
