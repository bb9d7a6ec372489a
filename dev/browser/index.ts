import '@expo/metro-runtime';
import './page.css';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createPreviewApp } from './app/createPreviewApp';
import { PreviewShell } from './panel/PreviewShell';
import { fetchPreviewConfig } from './previewConfig';

/** Keep equal to the breakpoint in `panel/shell.css`. */
const MIN_SHELL_WIDTH = 900;

/** One character from each subset of Inter that the app uses. */
const FONT_SUBSET_SAMPLE = 'ač→';

async function startPreview(): Promise<void> {
  const [config] = await Promise.all([
    fetchPreviewConfig(),
    document.fonts.load('1em "Inter Variable"', FONT_SUBSET_SAMPLE),
  ]);
  // The shell loads this same page in its frame, where the app runs alone.
  const showsShell = window.parent === window && window.innerWidth >= MIN_SHELL_WIDTH;
  registerRootComponent(
    showsShell ? () => createElement(PreviewShell, { config }) : createPreviewApp(config),
  );
}

void startPreview();
