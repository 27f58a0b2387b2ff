import { useId } from 'react';

export function StreetMap() {
  const patternId = useId();

  return (
    <svg className="street-map" viewBox="-500 -500 1000 1000">
      <pattern id={patternId} width="140" height="104" patternUnits="userSpaceOnUse">
        <path
          className="building"
          d="M10 10h24v32H10zM40 10h20v18H40zM82 12h46v28H82zM12 64h44v28H12zM104 62h26v32h-26z"
        />
        <path className="street" strokeWidth="5" d="M0 0h140v104H0zM70 0v104M0 52h140" />
      </pattern>
      <g transform="rotate(-12)">
        <rect x="-700" y="-700" width="1400" height="1400" fill={`url(#${patternId})`} />
        <path
          className="park"
          d="M-137-101h64v98h-64zM3 55h134v46H3zM-67-309H67v98H-67zM-207 211h134v98h-134z"
        />
        <g className="tree">
          <circle cx="-116" cy="-62" r="7" />
          <circle cx="-94" cy="-42" r="8" />
          <circle cx="-119" cy="-24" r="6" />
        </g>
        <path className="river" d="M260-700C120-400 110-160 140-30S110 300 190 700" />
        <path
          className="street"
          strokeWidth="10"
          d="M-700 0H700M0-700V700M-700-312H700M-700 312H700"
        />
      </g>
    </svg>
  );
}
