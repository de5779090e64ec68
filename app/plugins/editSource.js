/** Replaces text in a generated file, and fails when a new template no longer holds it. */
module.exports = function editSource(config, anchor, replacement) {
  const { contents, path } = config.modResults;
  const edited = contents.replace(anchor, replacement);
  if (edited === contents) throw new Error(`${path} does not contain ${anchor}`);
  config.modResults.contents = edited;
  return config;
};
