const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

/** The last statement of `application(_:didFinishLaunchingWithOptions:)`. */
const LAUNCH_RETURN_PATTERN = /return super\.application\(application, didFinishLaunching/;

/**
 * Inserts the Swift `code` into AppDelegate.swift, `lineOffset` lines after the start of the line
 * that matches `anchor`. A block with the same `tag` is replaced. Throws if no line matches.
 */
const withAppDelegateCode = (config, { tag, code, anchor, lineOffset = 0 }) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: code,
      tag,
      anchor,
      offset: lineOffset,
      comment: '//',
    }).contents;
    return modConfig;
  });

module.exports = { LAUNCH_RETURN_PATTERN, withAppDelegateCode };
