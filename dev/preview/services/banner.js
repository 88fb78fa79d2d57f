import './banner.css';

const SHOWN_FOR_MS = 8000;

const element = (tag, properties) => Object.assign(document.createElement(tag), properties);

/** Drops a banner over the app as a phone's system would, in place of the one before it. */
export function showBanner({ title, body }, onTap) {
  const banner = element('button', { className: 'system-banner' });
  banner.append(element('strong', { textContent: title }), element('span', { textContent: body }));
  banner.addEventListener('click', () => {
    banner.remove();
    onTap();
  });

  document.querySelector('.system-banner')?.remove();
  document.body.append(banner);
  setTimeout(() => banner.remove(), SHOWN_FOR_MS);
}
