import { parsePastedLocation } from './pastedLocation';

describe('parsePastedLocation', () => {
  it.each([
    '11.5564, 104.9282',
    '11.5564,104.9282',
    ' (11.5564 104.9282) ',
    '11,5564, 104,9282',
    '១១.៥៥៦៤, ១០៤.៩២៨២',
    '11.5564° N, 104.9282° E',
    `11°33'23.0"N 104°55'41.5"E`,
    '104.9282, 11.5564',
    'geo:11.5564,104.9282?z=17',
    'https://www.google.com/maps/@11.5564,104.9282,17z',
    'https://maps.google.com/?q=11.5564,104.9282',
    'maps.google.com/maps?q=loc:11.5564,104.9282&ll=11.6,104.8',
    'https://www.google.com/maps/search/?api=1&query=11.5564%2C104.9282',
    'https://www.google.com/maps/search/11.5564,+104.9282',
    'https://www.google.com/maps/dir/11.6,104.8/11.5564,104.9282/@11.58,104.86,13z',
    'https://www.google.com/maps/place/Monument/@11.55,104.92,15z/data=!4m6!8m2!3d11.5564!4d104.9282',
    'I am here https://maps.google.com/?q=11.5564,104.9282 see you',
  ])('reads the position in %s', (text) => {
    expect(parsePastedLocation(text)).toEqual({
      kind: 'coordinates',
      position: {
        lat: expect.closeTo(11.5564, 4) as number,
        lng: expect.closeTo(104.9282, 4) as number,
      },
    });
  });

  it.each(['13.7563, 100.5018', '11.5564° S, 104.9282° E'])(
    'reports %s as outside Cambodia',
    (text) => {
      expect(parsePastedLocation(text)).toEqual({ kind: 'outside_cambodia' });
    },
  );

  it('reports a short link as having no coordinates', () => {
    expect(parsePastedLocation('https://maps.app.goo.gl/AbC123')).toEqual({
      kind: 'link_without_coordinates',
    });
  });

  it.each(['', 'Street 302', '12, 104', 'Russian Market'])('returns null for "%s"', (text) => {
    expect(parsePastedLocation(text)).toBeNull();
  });
});
