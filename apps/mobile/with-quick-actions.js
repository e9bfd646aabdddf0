// A config plugin that declares the home-screen quick actions. Each one opens a deep link: Android does that
// itself, and on iOS modules/quick-actions does.
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
  withStringsXml,
} = require('expo/config-plugins');
const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const ACTIONS = [
  { kind: 'task', title: 'New task', iosIcon: 'checkmark.circle' },
  { kind: 'log', title: 'Log something', iosIcon: 'clock' },
  { kind: 'note', title: 'New note', iosIcon: 'square.and.pencil' },
];

function withIosItems(config) {
  return withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.UIApplicationShortcutItems = ACTIONS.map(({ kind, title, iosIcon }) => ({
      UIApplicationShortcutItemType: `${config.scheme}://new/${kind}`,
      UIApplicationShortcutItemTitle: title,
      UIApplicationShortcutItemIconSymbolName: iosIcon,
    }));
    return plistConfig;
  });
}

function withAndroidLabels(config) {
  return withStringsXml(config, (stringsConfig) => {
    const items = ACTIONS.map(({ kind, title }) =>
      AndroidConfig.Resources.buildResourceItem({ name: `shortcut_${kind}`, value: title }),
    );
    stringsConfig.modResults = AndroidConfig.Strings.setStringItem(items, stringsConfig.modResults);
    return stringsConfig;
  });
}

function withAndroidShortcutsFile(config) {
  const packageName = config.android.package;
  const shortcuts = ACTIONS.map(
    ({ kind }) => `
  <shortcut android:shortcutId="${kind}" android:icon="@mipmap/ic_launcher" android:shortcutShortLabel="@string/shortcut_${kind}">
    <intent android:action="android.intent.action.VIEW" android:data="${config.scheme}://new/${kind}"
      android:targetPackage="${packageName}" android:targetClass="${packageName}.MainActivity" />
  </shortcut>`,
  );
  const xml = `<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">${shortcuts.join('')}\n</shortcuts>\n`;

  function writeShortcutsFile(modConfig) {
    const directory = join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
    mkdirSync(directory, { recursive: true });
    writeFileSync(join(directory, 'shortcuts.xml'), xml);
    return modConfig;
  }
  return withDangerousMod(config, ['android', writeShortcutsFile]);
}

function withAndroidMetadata(config) {
  const name = 'android.app.shortcuts';
  return withAndroidManifest(config, (manifestConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults);
    const otherItems = (activity['meta-data'] ?? []).filter((item) => item.$['android:name'] !== name);
    activity['meta-data'] = [
      ...otherItems,
      { $: { 'android:name': name, 'android:resource': '@xml/shortcuts' } },
    ];
    return manifestConfig;
  });
}

module.exports = function withQuickActions(config) {
  return withPlugins(config, [
    withIosItems,
    withAndroidLabels,
    withAndroidShortcutsFile,
    withAndroidMetadata,
  ]);
};
