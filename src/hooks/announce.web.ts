const LINGER_MS = 3000;

// A live region is heard only if it was on the page before its text changed.
const region = document.body.appendChild(document.createElement('div'));
region.className = 'announcer';
region.setAttribute('aria-live', 'polite');

export function announce(message: string) {
  const line = document.createElement('p');
  line.textContent = message;
  // After the frame that answers the tap.
  setTimeout(() => region.replaceChildren(line));
  setTimeout(() => line.remove(), LINGER_MS);
}
