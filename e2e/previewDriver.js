import Papa from 'papaparse';

function createFile(name, text) {
  return { name, mimeType: 'text/plain', buffer: Buffer.from(text) };
}

/** Operates the preview on a Playwright `page`, as a user would. */
export function createPreviewDriver(page) {
  const phone = page.getByRole('main');
  const panel = page.getByRole('complementary');

  // A later match lies on top: screens of other tabs stay mounted underneath.
  const findRole = (role, name) =>
    phone.getByRole(role, { name, exact: true }).last();
  const findText = text =>
    phone.getByText(text).filter({ visible: true }).last();
  const pressButton = name => findRole('button', name).click();
  const setControl = (label, value) =>
    panel.getByLabel(label).selectOption(value);

  async function startTrip() {
    await pressButton('Start');
    await pressButton('Start trip');
    await findRole('button', 'Stop').waitFor();
  }

  async function dragAcross(locator, fromFraction, toFraction) {
    await locator.hover();
    const { x, y, width, height } = await locator.boundingBox();
    await page.mouse.move(x + width * fromFraction, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + width * toFraction, y + height / 2, {
      steps: 12,
    });
    await page.mouse.up();
  }

  async function chooseFile(name, text) {
    await pressButton('Choose file');
    await phone
      .getByLabel('File to import')
      .setInputFiles(createFile(name, text));
  }

  async function loadTrack(fixes) {
    await panel
      .getByLabel('CSV track')
      .setInputFiles(createFile('track.csv', Papa.unparse(fixes)));
    await panel.getByText(/^track\.csv/).waitFor();
  }

  return {
    page,
    phone,
    panel,
    findRole,
    findText,
    pressButton,
    setControl,
    startTrip,
    dragAcross,
    chooseFile,
    loadTrack,
    openTab: name => findRole('tab', name).click(),
    chooseOption: name => findRole('radio', name).click(),
    fillField: (name, text) => findRole('textbox', name).fill(text),
    findFirstRow: name => phone.getByRole('button', { name }).first(),
  };
}
