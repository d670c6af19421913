import { unavailableBilling } from './unavailable-billing';

test.each(['getProducts', 'purchase', 'restore'])(
  '%s reports the store as unavailable',
  async (name) => {
    expect(await unavailableBilling[name]('lifetime')).toEqual({ status: 'unavailable' });
  },
);
