import certificate from './certificate.json';
import common from './common.json';
import document from './document.json';
import exportScreen from './export.json';
import home from './home.json';
import importScreen from './import.json';
import invoice from './invoice.json';
import settings from './settings.json';
import signature from './signature.json';

export const roResources = {
  certificate,
  common,
  document,
  export: exportScreen,
  home,
  import: importScreen,
  invoice,
  settings,
  signature,
};
