import { renderLetterHtml } from './letterHtml';

it('escapes markup in the body', () => {
  expect(renderLetterHtml('<img src="x"> & more')).toContain(
    '<p>&lt;img src=&quot;x&quot;&gt; &amp; more</p>',
  );
});

it('contains no "#", which would truncate the document on Android', () => {
  expect(renderLetterHtml("PA#40417, O'Neil, 12 Oak St #3")).not.toContain('#');
});

it('has a content security policy that allows only inline styles', () => {
  expect(renderLetterHtml('Text')).toContain(
    `content="default-src 'none'; style-src 'unsafe-inline'"`,
  );
});

it.each(['Sincerely,', 'Best regards,', 'Thank you'])(
  'starts the signature block at "%s"',
  closing => {
    expect(renderLetterHtml(`Text\n\n${closing}\n\nMaya\n\nEnclosures:\n- Labs`)).toContain(
      `<div class="signature"><p>${closing}</p>\n<p>Maya</p></div>`,
    );
  },
);

it.each(['Re: Appeal for Wegovy', 'My medical history:'])('renders "%s" in bold', heading => {
  expect(renderLetterHtml(`${heading}\nText`)).toContain(`<strong>${heading}</strong>\nText`);
});

it('does not render a labelled value in bold', () => {
  expect(renderLetterHtml('Diagnosis: Obesity\nText')).not.toContain('<strong>');
});

it('escapes markup in a heading', () => {
  expect(renderLetterHtml('Re: <b>')).toContain('<strong>Re: &lt;b&gt;</strong>');
});
