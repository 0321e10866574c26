import { parseImageSource, parseLinkTarget } from '../guideReferences';

describe('parseLinkTarget', () => {
  it.each([
    ['species:vulpes-vulpes', { type: 'species', id: 'vulpes-vulpes' }],
    ['guide:snow', { type: 'guide', id: 'snow' }],
    ['tool:ruler', { type: 'tool', toolName: 'ruler' }],
    [
      'https://example.org/page',
      { type: 'web', url: 'https://example.org/page' },
    ],
  ])('accepts %s', (href, expectedTarget) => {
    expect(parseLinkTarget(href)).toEqual(expectedTarget);
  });

  it.each([
    'http://example.org',
    'tel:5550100',
    'file:///notes',
    '//example.org',
    'tool:absent',
    'species:../index',
    '',
  ])('rejects "%s"', href => {
    expect(parseLinkTarget(href)).toBeNull();
  });
});

describe('parseImageSource', () => {
  it.each([
    ['figure:droppings', { type: 'figure', id: 'droppings' }],
    ['gait:trot', { type: 'gait', gait: 'trot' }],
  ])('accepts %s', (source, expectedImage) => {
    expect(parseImageSource(source)).toEqual(expectedImage);
  });

  it.each([
    'https://example.org/fox.png',
    'data:image/png;base64,AAAA',
    'gait:absent',
    'fox.png',
  ])('rejects %s', source => {
    expect(parseImageSource(source)).toBeNull();
  });
});
