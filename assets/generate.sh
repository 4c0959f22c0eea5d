#!/bin/sh
# Regenerates assets/audio and assets/images. README.md lists the required tools.
set -eu
cd "$(dirname "$0")"
temp_directory=$(mktemp -d)
trap 'rm -rf "$temp_directory"' EXIT

SAMPLE_RATE=24000
TARGET_RMS_DB=-19

# Usage: encode_clip INPUT_WAV CLIP_NAME
encode_clip() {
  rms_db=$(sox "$1" -n stats 2>&1 | awk '/RMS lev dB/ { print $4 }')
  gain_db=$(awk "BEGIN { print $TARGET_RMS_DB - ($rms_db) }")
  # The leading silence covers the time that a speaker's amplifier takes to power up.
  sox -R "$1" "$temp_directory/padded.wav" gain "$gain_db" pad 0.08 0.04
  ffmpeg -v error -y -i "$temp_directory/padded.wav" -c:a aac -b:a 40k \
    -map_metadata -1 -bitexact -movflags +faststart "audio/$2.m4a"
}

sox -R -n -r $SAMPLE_RATE -c 1 -b 16 "$temp_directory/tone.wav" \
  synth 0.8 sine 1000 gain -6 fade h 0.04 0.8 0.08
encode_clip "$temp_directory/tone.wav" tone

digit=0
for word in zero one two three four five six seven eight nine; do
  echo "$word." | text2wave -eval '(voice_cmu_us_slt_arctic_hts)' -o "$temp_directory/word.wav"
  sox -R "$temp_directory/word.wav" -r $SAMPLE_RATE "$temp_directory/trimmed.wav" \
    gain -6 highpass 120 norm -3 silence 1 0.005 -52d reverse silence 1 0.005 -52d reverse
  encode_clip "$temp_directory/trimmed.wav" "digit_$digit"
  digit=$((digit + 1))
done

# Usage: render_image IMAGE_NAME RING_COLOR CHECK_COLOR MARK_SIZE_PX BACKGROUND_COLOR
render_image() {
  sed "s/#4DB2FF/$2/; s/#F3F6FA/$3/" images/mark.svg >"$temp_directory/mark.svg"
  chromium --headless --no-sandbox --disable-gpu --disable-background-networking \
    --user-data-dir="$temp_directory/profile" --default-background-color=00000000 \
    --window-size=1024,1300 --screenshot="$temp_directory/mark.png" \
    "file://$temp_directory/mark.svg" 2>/dev/null
  convert "$temp_directory/mark.png" -crop 1024x1024+0+0 +repage -resize "$4x$4" \
    -background "$5" -gravity center -extent 1024x1024 -strip "images/$1.png"
}

render_image icon '#4DB2FF' '#F3F6FA' 760 '#0A0D12'
# The App Store rejects an icon with an alpha channel.
convert images/icon.png -alpha off -strip PNG24:images/icon.png
# Adaptive icon masks keep only the central 61% for certain.
render_image adaptive-icon '#4DB2FF' '#F3F6FA' 520 none
render_image adaptive-icon-monochrome '#FFFFFF' '#FFFFFF' 520 none
render_image splash-dark '#4DB2FF' '#F3F6FA' 1024 none
render_image splash-light '#075CB5' '#10151D' 1024 none
