/** Returns a wrapper that makes async commands run one at a time, in call order. */
export function createCommandSerializer() {
  let lastCommand = Promise.resolve();

  return function serializeCommand(command) {
    return (...args) => {
      const runCommand = () => command(...args);
      // A rejection belongs to its own caller and must not block later commands.
      lastCommand = lastCommand.then(runCommand, runCommand);
      return lastCommand;
    };
  };
}
