/** The params of the 'Tabs' route that open `screenName` on top of Drive. */
export function createDriveScreenParams(screenName) {
  return {
    screen: 'DriveTab',
    params: { screen: screenName, initial: false, pop: true },
  };
}
