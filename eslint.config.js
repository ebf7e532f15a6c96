const reactNativeConfig = require('@react-native/eslint-config/flat');
const { createNodeResolver, importX } = require('eslint-plugin-import-x');

// A feature may import only the features before it, through their index.ts.
const FEATURES = [
  'auth',
  'homes',
  'projects',
  'documents',
  'expenses',
  'reports',
  'ideas',
  'valuation',
  'search',
  'account',
];

function restrictFeatureImports(target, allowedFeatures, ownFeature) {
  const except = allowedFeatures.map(feature => `./${feature}/index.ts`);
  return {
    target,
    from: './src/features',
    except: ownFeature ? [...except, `./${ownFeature}`] : except,
  };
}

const importZones = [
  { target: './src', from: ['./dev', './test', './e2e'] },
  { target: './src/shared', from: ['./src/app', './src/features'] },
  { target: './src/features', from: ['./src/app', './src/shared/native'] },
  { target: './src/app', from: './src/shared/native' },
  restrictFeatureImports('./src/app', FEATURES),
  ...FEATURES.map((feature, index) =>
    restrictFeatureImports(
      `./src/features/${feature}`,
      FEATURES.slice(0, index),
      feature,
    ),
  ),
];

module.exports = [
  {
    ignores: [
      'android',
      'ios',
      'server',
      '**/build',
      'src/shared/api/schema.d.ts',
    ],
  },
  ...reactNativeConfig,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [
        createNodeResolver({ extensions: ['.ts', '.tsx', '.js', '.json'] }),
      ],
    },
    rules: {
      'import-x/no-duplicates': 'error',
      'import-x/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          named: true,
          groups: ['builtin', 'external', 'parent', ['sibling', 'index']],
        },
      ],
      // `void promise` marks a promise that is deliberately not awaited.
      'no-void': 'off',
      // React Navigation's options take render functions.
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/**/tests/**'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/naming-convention': [
        'error',
        {
          selector: 'variable',
          types: ['boolean'],
          format: ['PascalCase'],
          prefix: ['is', 'has', 'should', 'can'],
        },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: importZones }],
      'no-nested-ternary': 'error',
      // These barrels add about 2 MB to the bundle.
      'no-restricted-imports': [
        'error',
        { name: 'lucide-react-native', allowTypeImports: true },
        { name: 'date-fns' },
      ],
      'react-native/no-inline-styles': 'error',
      'react-native/no-raw-text': 'error',
    },
  },
];
