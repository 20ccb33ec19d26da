import {createDocumentTitle} from './documentTitle';

test.each([
  ['Übersicht 2027.pdf', 'Übersicht 2027'],
  ['price_list_2027.PDF', 'Price list 2027'],
  ['product-catalog-2027-04.pdf', 'Product catalog 2027-04'],
  ['E-Bike Katalog (1).pdf', 'E-Bike Katalog'],
  ['E-Bike.pdf', 'E-Bike'],
  ['eMobility%20Flyer.pdf', 'eMobility Flyer'],
  ['_.pdf', '_.pdf'],
])('titles %s as %s', (fileName, expected) => {
  expect(createDocumentTitle(fileName)).toBe(expected);
});
