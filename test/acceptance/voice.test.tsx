import { readWidget } from '../readWidget';
import { renderApp } from '../renderApp';
import { pressButton, pressControl } from '../userActions';

describe('Acceptance check 11: Voice answer', () => {
  it('gives the shortcut "Eating out tonight" once tonight is set to eating out', async () => {
    const services = await renderApp();

    await pressButton('Add by name');
    await pressControl('radio', 'Eating out');
    await pressButton('Save');

    expect(readWidget(services).tonight.spokenText).toBe('Eating out tonight');
  });
});
