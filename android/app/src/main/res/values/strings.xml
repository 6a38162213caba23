<resources>
    <string name="app_name">Dotling</string>
    <string name="shared_text_file_name">Shared drawing.txt</string>

    <!-- The system's toy picker shows these. -->
    <string name="toy_clock_name">Dotling Clock</string>
    <string name="toy_clock_summary">An analog face, or a ring of day and night</string>
    <string name="toy_music_name">Dotling Music</string>
    <string name="toy_music_summary">Bars that move with what you play</string>
    <string name="toy_charge_name">Dotling Charge</string>
    <string name="toy_charge_summary">Your battery as a sprout, buddy, number or moon</string>
    <string name="toy_pet_name">Dotling Pet</string>
    <string name="toy_pet_summary">A little friend who lives on the back</string>
    <string name="toy_sand_name">Dotling Sand</string>
    <string name="toy_sand_summary">An hourglass that starts with a flip</string>
    <string name="toy_badge_name">Dotling Badge</string>
    <string name="toy_badge_summary">A message for the people around you</string>
    <string name="toy_canvas_name">Dotling Canvas</string>
    <string name="toy_canvas_summary">Your own drawings and animations</string>
</resources>
