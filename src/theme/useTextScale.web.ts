import { create } from 'zustand';

const PROBE_SIZE = 16;

/** A browser does not tell of a text-only zoom, so one unseen line is watched. That forces no layout. */
export const useTextScale = create<number>(set => {
  const probe = document.body.appendChild(document.createElement('div'));
  probe.textContent = 'x';
  probe.style.cssText = `position: fixed; top: 0; visibility: hidden; font: ${PROBE_SIZE}px/1 sans-serif`;
  new ResizeObserver(([line]) => {
    if (line?.contentRect.height) set(line.contentRect.height / PROBE_SIZE);
  }).observe(probe);
  return 1;
});
