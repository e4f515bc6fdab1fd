#!/bin/sh
# Xcode build phase: copies MAPS_SDK_KEY from .env into the app bundle, where
# AppDelegate reads it. The file is empty when there is no key.
set -eu

env_path="$SRCROOT/../.env"
maps_key=""
if [ -f "$env_path" ]; then
  maps_key=$(sed -nE "s/^ *(export +)?MAPS_SDK_KEY *= *[\"']?([A-Za-z0-9_-]+).*/\2/p" "$env_path")
fi
printf '%s' "$maps_key" > "$SCRIPT_OUTPUT_FILE_0"
