import { fireEvent, screen } from '@testing-library/react-native';

import { openInApp } from '../../../dev/testing/render-app';

const ELEMENT_COUNT = 700;

function getList() {
  let element = screen.getAllByText('<b>1')[0];
  while (!element.props.data) element = element.parent;
  return element;
}

it('lists the remaining lines when the end of the list is reached', async () => {
  const bytes = Buffer.from(`<a>${'<b>1</b>'.repeat(ELEMENT_COUNT)}</a>`);
  await openInApp({ fileName: 'a.xml', bytes });
  await screen.findAllByText('<b>1');
  expect(getList().props.data.length).toBeLessThan(ELEMENT_COUNT);

  await fireEvent(getList(), 'endReached');
  expect(getList().props.data).toHaveLength(ELEMENT_COUNT + 2);
});
