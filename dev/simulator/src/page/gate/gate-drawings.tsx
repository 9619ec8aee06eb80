import type { ReactElement } from 'react';

interface PositionProps {
  x: number;
  y: number;
}

function Tree({ x, y }: PositionProps): ReactElement {
  return (
    <g transform={`translate(${x} ${y})`}>
      <rect x="-2" y="-20" width="4" height="20" fill="var(--trim)" />
      <rect
        x="-15"
        y="-62"
        width="30"
        height="48"
        rx="15"
        fill="var(--foliage)"
      />
    </g>
  );
}

function Lamp({ x, y }: PositionProps): ReactElement {
  return (
    <g transform={`translate(${x} ${y})`}>
      <circle r="6" fill="var(--trim)" />
      <g className="lamp-light" fill="var(--lamp)">
        <circle r="13" opacity="0.25" />
        <circle r="6" />
      </g>
    </g>
  );
}

/** The left half of the gateway; the right half is its mirror image. */
function GateHalf(): ReactElement {
  return (
    <>
      <rect y="116" width="66" height="52" fill="var(--wall)" />
      <rect y="111" width="66" height="6" fill="var(--trim)" />
      <g
        className="gate-leaf"
        fill="none"
        stroke="var(--metal)"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <path
          d="M89 162V98q48 0 89-22v86zM89 148h89M89 112h89"
          strokeWidth="3.5"
        />
        <path
          d="M102 162V98m13 64V97m12 65V95m13 67V91m13 71V87m12 75V83"
          strokeWidth="2"
        />
      </g>
      <Lamp x={74} y={74} />
      <rect x="62" y="84" width="24" height="86" fill="var(--pillar)" />
      <rect x="58" y="79" width="32" height="7" rx="2" fill="var(--trim)" />
    </>
  );
}

export function GateDrawing(): ReactElement {
  return (
    <>
      <path d="M168 115h24l104 75H64z" fill="var(--paving)" />
      <Tree x={28} y={124} />
      <Tree x={326} y={128} />
      <GateHalf />
      <g transform="matrix(-1 0 0 1 360 0)">
        <GateHalf />
      </g>
    </>
  );
}

export function GarageDrawing(): ReactElement {
  return (
    <>
      <path d="M110 166h140l26 24H84z" fill="var(--paving)" />
      <Tree x={40} y={156} />
      <Tree x={322} y={146} />
      <path d="M84 166V66l96-38 96 38v100z" fill="var(--wall)" />
      <path
        d="m74 69 106-42 106 42"
        fill="none"
        stroke="var(--trim)"
        strokeWidth="8"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Lamp x={180} y={57} />
      <rect x="106" y="76" width="148" height="90" fill="var(--trim)" />
      {/* A nested svg element clips the door as it rises. */}
      <svg x="110" y="80" width="140" height="86">
        <rect width="140" height="86" fill="var(--interior)" />
        <path d="M34 72h14v14H34zm58 0h14v14H92z" fill="var(--tyre)" />
        <path
          d="M30 76V56q0-6 8-8l8-20h48l8 20q8 2 8 8v20z"
          fill="var(--logoBackground)"
        />
        <path
          d="m50 33-5 14h50l-5-14zM36 56h14v6H36zm54 0h14v6H90z"
          fill="var(--interior)"
        />
        <g className="garage-door">
          <rect width="140" height="86" fill="var(--pillar)" />
          <path
            d="M0 22h140M0 43h140M0 64h140"
            stroke="var(--trim)"
            strokeWidth="1.5"
          />
          <path
            d="M12 7h23v9H12zm31 0h23v9H43zm31 0h23v9H74zm31 0h23v9h-23z"
            fill="var(--metal)"
          />
        </g>
      </svg>
    </>
  );
}

export function DoorDrawing(): ReactElement {
  return (
    <>
      <path d="M150 168h60l16 22h-92z" fill="var(--paving)" />
      <Tree x={26} y={152} />
      <rect x="62" y="52" width="236" height="116" fill="var(--wall)" />
      <path d="m50 56 24-22h212l24 22z" fill="var(--trim)" />
      <path
        d="M84 84h40v40H84zm20 0v40m-20-20h40M244 84h36v40h-36zm18 0v40m-18-20h36"
        fill="var(--sky)"
        stroke="var(--trim)"
        strokeWidth="3"
      />
      <Lamp x={226} y={86} />
      <rect x="148" y="68" width="64" height="100" fill="var(--trim)" />
      <rect x="152" y="72" width="56" height="96" fill="var(--interior)" />
      <g className="door-leaf">
        <rect
          x="152"
          y="72"
          width="56"
          height="96"
          fill="var(--logoBackground)"
        />
        <path
          d="M162 82h34v30h-34zm0 46h34v30h-34z"
          fill="var(--tyre)"
          opacity="0.18"
        />
        <circle cx="201" cy="120" r="3" fill="var(--interior)" />
      </g>
    </>
  );
}
