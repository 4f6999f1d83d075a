/** Makes an imported asset evaluate to its absolute path, which the fake services read. */
module.exports = {
  process: (_source, filePath) => ({ code: `module.exports = ${JSON.stringify(filePath)}` }),
}
