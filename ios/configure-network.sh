#!/bin/sh
# Xcode build phase. A release needs its API address, and only a debug build may
# use cleartext HTTP, to reach Metro and the dev server.
set -eu

if [ "$CONFIGURATION" != Debug ]; then
  : "${LINTEL_API_URL:?must be set for a release build}"
  exit 0
fi

info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$info_plist"
plutil -replace NSLocalNetworkUsageDescription \
  -string 'This debug build connects to the development server.' "$info_plist"
