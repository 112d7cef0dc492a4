import { createUrlOpener } from './createUrlOpener';

test.each(['https://example.com/a.pdf', 'tel:+81126', 'mailto:a@example.com'])(
  'opens %s',
  async url => {
    const openURL = jest.fn();
    await createUrlOpener({ openURL }).openUrl(url);
    expect(openURL).toHaveBeenCalledWith(url);
  },
);

test.each(['http://example.com', 'file:///a.pdf', 'intent://scan', ' tel:1'])(
  'refuses %j',
  async url => {
    const openURL = jest.fn();
    await expect(createUrlOpener({ openURL }).openUrl(url)).rejects.toThrow(
      'url scheme must be one of https, tel, mailto',
    );
    expect(openURL).not.toHaveBeenCalled();
  },
);
