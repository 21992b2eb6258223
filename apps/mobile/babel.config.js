/**
 * Replaces the computed `import()` in Kysely's FileMigrationProvider, which Hermes cannot compile.
 * The app never uses that class, but Kysely's index module exports it.
 */
function removeKyselyDynamicImport({ template }) {
  return {
    visitor: {
      Import(path, { filename }) {
        if (filename.endsWith("file-migration-provider.js")) {
          path.parentPath.replaceWith(template.expression.ast`Promise.reject()`);
        }
      },
    },
  };
}

module.exports = (api) => {
  api.cache(true);
  return {
    presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
    plugins: [removeKyselyDynamicImport],
  };
};
