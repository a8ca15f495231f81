// Which folder may import which. In each list, a layer may import only from the layers after it.
import { readdirSync } from 'node:fs';

const PHONE_LAYERS = [
  ['navigation'],
  ['features'],
  ['components', 'services'],
  ['core'],
  ['utils'],
  ['i18n'],
];

const SERVER_LAYERS = [
  ['realtime', 'jobs'],
  ['features'],
  ['presenters', 'pages'],
  ['policies'],
  ['services'],
  ['db'],
];

const SERVER_FEATURE_LAYERS = [
  ['account', 'invites', 'links', 'operator', 'site'],
  ['blocks', 'communities'],
  ['auth', 'crew', 'reports'],
  ['hangs'],
  ['chats', 'people', 'presence'],
  ['files', 'updates'],
  ['mail'],
];

const IMPORTS_RUN_DOWN = 'Imports run down: see eslint.imports.mjs.';

function layerZones(root, layers) {
  return layers.flatMap((layer, index) =>
    layer.flatMap((folder) =>
      layers
        .slice(0, index + 1)
        .flat()
        .filter((other) => other !== folder)
        .map((other) => ({
          target: `${root}/${folder}`,
          from: `${root}/${other}`,
          message: IMPORTS_RUN_DOWN,
        })),
    ),
  );
}

function foldersIn(path) {
  return readdirSync(new URL(path, import.meta.url));
}

const workspaceZones = [
  { target: 'contract', from: ['mobile', 'server', 'dev'] },
  { target: 'mobile', from: ['server', 'dev'] },
  { target: 'server', from: ['mobile', 'dev'] },
];

const phoneFeatures = foldersIn('mobile/src/features');
const phoneZones = [
  { target: 'mobile/src', from: 'mobile/App.tsx', message: IMPORTS_RUN_DOWN },
  ...layerZones('mobile/src', PHONE_LAYERS),
  ...phoneFeatures.map((feature) => ({
    target: `mobile/src/features/${feature}`,
    from: 'mobile/src/features',
    except: [feature, ...phoneFeatures.map((other) => `${other}/index.ts`)],
    message: 'Features meet through their index.ts.',
  })),
];

// A feature that is not listed counts as the highest, so that it cannot be part of a circle.
const unlistedFeatures = foldersIn('server/src/features').filter(
  (feature) => !SERVER_FEATURE_LAYERS.flat().includes(feature),
);
const serverZones = [
  ...layerZones('server/src', SERVER_LAYERS),
  ...layerZones('server/src/features', [unlistedFeatures, ...SERVER_FEATURE_LAYERS]),
  {
    target: [
      'server/src/features/**/!(routes|*Routes).ts',
      'server/src/{presenters,pages,policies,services,db}/**',
    ],
    from: ['server/src/http/**', 'server/src/features/**/@(routes|*Routes).ts'],
    message: 'Only routes may know about HTTP.',
  },
];

export const importZones = [...workspaceZones, ...phoneZones, ...serverZones];
