import manifest from '../package.json' with { type: 'json' };

const isInstalledBeside = (id) => Object.keys(manifest.dependencies).some((name) => `${id}/`.startsWith(`${name}/`));

export default {
  input: 'server/src/main.ts',
  platform: 'node',
  external: isInstalledBeside,
  output: { dir: 'dist', cleanDir: true },
};
