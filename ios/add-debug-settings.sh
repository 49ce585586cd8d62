#!/bin/sh
# An Xcode build phase. Adds what only a debug build may have to the built Info.plist.
set -eu
[ "$CONFIGURATION" = Debug ] || exit 0
plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"

# Metro and the stand-ins speak plain http.
plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$plist"
plutil -replace LanewayDebugEntry -string "${DEBUG_ENTRY:-index}" "$plist"
